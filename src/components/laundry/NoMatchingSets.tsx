import type { ReactElement } from 'react';
import { StatusView } from '../common/StatusView';

export function NoMatchingSets(): ReactElement {
  return (
    <StatusView
      icon="search-outline"
      tone="neutral"
      title="No matching sets"
      message="Try part of the name, the site note or the model."
    />
  );
}
