import type { ReactElement } from 'react';
import type { Tone } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';

type ActionRowProps = Omit<ListRowProps, 'leading' | 'titleColor'> & {
  icon: IconName;
  /** "danger" marks a destructive action. */
  tone?: Tone;
  /** Disables the action and replaces its subtitle. */
  disabledReason?: string | null;
  onPress: () => void;
};

export function ActionRow({ icon, tone, disabledReason, ...props }: ActionRowProps): ReactElement {
  if (disabledReason) {
    return (
      <ListRow
        title={props.title}
        titleColor="textMuted"
        subtitle={disabledReason}
        leading={<IconTile icon={icon} tone="neutral" />}
        onPress={props.onPress}
        pressableProps={{ disabled: true }}
      />
    );
  }
  return (
    <ListRow
      {...props}
      titleColor={tone === 'danger' ? 'danger' : 'text'}
      leading={<IconTile icon={icon} tone={tone} />}
    />
  );
}

/** An action that opens a page or a sheet. */
export function LinkRow({ trailing, ...props }: ActionRowProps): ReactElement {
  return (
    <ActionRow
      {...props}
      trailing={
        <>
          {trailing}
          <Chevron />
        </>
      }
    />
  );
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" size={18} color="outline" />;
}
