import type { ReactElement } from 'react';
import { Card, RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { BrandMark } from '@/components/laundry/BrandMark';
import { Header } from '@/components/layout/Header';
import { Page, PageContent } from '@/components/layout/Page';
import { THEME_MODES, type Settings } from '@/domain/settings';
import { UNIT_SYSTEMS, UNITS } from '@/domain/units';
import { useAction } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useRepositories';
import { useSettings } from '@/hooks/useSettings';
import { useStoredValue } from '@/hooks/useStoredValue';
import { version } from '../../../../package.json';

const UNIT_SYSTEM_LABELS = { metric: 'Metric', us: 'US' };
const THEME_MODE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function SettingsPage(): ReactElement {
  const repository = useRepositories().settings;
  const settings = useSettings();
  const { isError } = useStoredValue(repository);
  const saveSettings = useAction((changes: Partial<Settings>) =>
    repository.replaceValue({ ...settings, ...changes })
  );
  const { temperature, mass, volume } = UNITS[settings.unitSystem];

  return (
    <Page>
      <Header title="Settings" subtitle="For this phone" leading={<BrandMark />} />
      <PageContent>
        {isError && (
          <Notice
            tone="warning"
            title="Your settings can’t be read."
            message="The defaults apply until you choose again."
          />
        )}
        <SectionTitle title="Units" />
        <Card>
          <SegmentedControl
            label="Units"
            values={UNIT_SYSTEMS}
            valueLabels={UNIT_SYSTEM_LABELS}
            selectedValue={settings.unitSystem}
            onChange={unitSystem => saveSettings({ unitSystem })}
          />
          <Text variant="caption">{`Shows ${temperature.symbol}, ${mass.symbol} and ${volume.symbol}. Your programs don’t change.`}</Text>
        </Card>
        <SectionTitle title="Theme" />
        <Card>
          <SegmentedControl
            label="Theme"
            values={THEME_MODES}
            valueLabels={THEME_MODE_LABELS}
            selectedValue={settings.themeMode}
            onChange={themeMode => saveSettings({ themeMode })}
          />
        </Card>
        <SectionTitle title="About" />
        <RowCard>
          <ListRow leading={<BrandMark />} title="Washwright" subtitle={`Version ${version}`} />
          <ListRow
            leading={<IconTile icon="shield-checkmark-outline" />}
            title="Privacy"
            subtitle="Washwright collects no personal data and makes no network connections. All data stays on this phone."
          />
          <ListRow
            leading={<IconTile icon="share-social-outline" />}
            title="Keep your own copies"
            subtitle="Sets are not part of the phone’s backup. Share a set file to keep it safe or move it to a new phone."
          />
        </RowCard>
      </PageContent>
    </Page>
  );
}
