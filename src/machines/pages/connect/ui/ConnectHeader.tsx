import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CloseButton, Header } from '@/components/layout/Header';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function ConnectHeader({ subtitle }: { subtitle: string }): ReactElement {
  const navigation = useNavigation();
  useAnnouncement(subtitle);
  return (
    <Header
      title="Connect"
      subtitle={subtitle}
      leading={<CloseButton onPress={navigation.goBack} />}
    />
  );
}
