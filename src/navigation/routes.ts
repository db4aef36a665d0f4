import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { WizardDraft } from '@/domain/wizardDraft';

export type TabParamList = {
  Sets: undefined;
  Machines: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SetEditor: { setId: string };
  Chemicals: { setId: string };
  Import: { uri: string };
  Templates: { setId: string };
  ProgramEditor: { setId: string; programId: string };
  /** isUnsaved marks a draft that already holds work, so that leaving asks first. */
  Wizard: { draft: WizardDraft; isUnsaved?: boolean };
  /** With a setId, a successful connection continues to the review of that set. */
  Connect: { setId?: string };
  Machine: { setId?: string };
  /** originalSetId is present if setId is a copy made for the machine's model. */
  WriteReview: { setId: string; originalSetId?: string };
  /** A write keeps the parameters of its review; a read has none. */
  Transfer: StackParamList['WriteReview'] | undefined;
  Maintenance: undefined;
  MachineRecord: { deviceId: string };
};

export type PageProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
