import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CloseButton, Header } from '@/components/layout/Header';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMachineName } from '../../../hooks/useMachine';
import type { TransferJob } from '../../../store/transferJobs';

type TransferHeaderProps = { title: string; job: TransferJob; isClosable: boolean };

export function TransferHeader({ title, job, isClosable }: TransferHeaderProps): ReactElement {
  const navigation = useNavigation();
  const machineName = useMachineName();
  const subtitle =
    job.type === 'write'
      ? `${job.set.name} to ${machineName}`
      : `${machineName} to ${job.set?.name ?? 'a new set'}`;
  useAnnouncement(title);
  return (
    <Header
      title={title}
      subtitle={subtitle}
      leading={isClosable ? <CloseButton onPress={navigation.goBack} /> : null}
    />
  );
}
