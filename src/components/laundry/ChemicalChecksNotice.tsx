import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Bath } from '@/domain/bath';
import type { ProgramSet } from '@/domain/programSet';
import { findUnassignedChannels } from '@/domain/validation/validateChemistry';
import { Notice } from '../common/Notice';

/** Shown if the baths dose on a channel without a chemical type. Opens the Chemicals page. */
export function ChemicalChecksNotice({
  set,
  baths,
}: {
  set: ProgramSet;
  baths: Bath[];
}): ReactElement | null {
  const navigation = useNavigation();
  const channels = findUnassignedChannels(baths, set.channelAssignments);
  if (channels.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={`Chemical checks are off for ${
        channels.length === 1 ? 'channel' : 'channels'
      } ${channels.join(', ')}.`}
      message="Say what each pump carries in Chemicals."
      onPress={() => navigation.navigate('Chemicals', { setId: set.id })}
    />
  );
}
