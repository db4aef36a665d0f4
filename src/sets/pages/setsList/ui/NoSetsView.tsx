import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Button } from '@/components/common/Button';
import { StatusLayout } from '@/components/common/StatusView';
import { Text } from '@/components/common/Text';
import { PageContent } from '@/components/layout/Page';
import { useIllustrationSize } from '@/hooks/useScreenMetrics';
import { BRAND_MARK } from '@/theme/brandMark';
import { useColors } from '@/theme/useColors';

type NoSetsViewProps = { onCreate: () => void; onImport: () => void };

export function NoSetsView({ onCreate, onImport }: NoSetsViewProps): ReactElement {
  return (
    <PageContent>
      <StatusLayout
        illustration={<WasherIllustration />}
        title="No program sets yet"
        message="A set holds up to 30 wash programs for one site or machine.">
        <Button icon="add" label="Create" onPress={onCreate} />
        <Button
          variant="secondary"
          icon="download-outline"
          label="Import a file"
          onPress={onImport}
        />
        <Text variant="caption" className="text-center">
          Got a set from a colleague? Tap the file in your mail or chat app to import it.
        </Text>
      </StatusLayout>
    </PageContent>
  );
}

function WasherIllustration(): ReactElement {
  const { accentTint, surface, text, headerAccent } = useColors();
  const size = useIllustrationSize();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 184 184">
      <Circle cx={92} cy={92} r={92} fill={accentTint} />
      <G fill={surface} stroke={text} strokeWidth={4.5}>
        <Rect x={44} y={29} width={96} height={126} rx={14} />
        <Path d="M44 59h96" />
        <Circle cx={92} cy={106} r={31} />
      </G>
      <Rect x={57} y={40} width={34} height={9} rx={3} fill={headerAccent} />
      <Circle cx={111} cy={44} r={4} fill={text} />
      <Circle cx={125} cy={44} r={4} fill={text} />
      <Path d={BRAND_MARK.wavePath} transform="translate(36.8 52) scale(2.3)" fill={headerAccent} />
    </Svg>
  );
}
