import type { IconName } from '@/components/common/Icon';
import type { ControllerErrorCode } from '@/controller/controllerError';

type ErrorText = {
  icon: IconName;
  /** What happened. */
  title: string;
  /** The next step. */
  advice: string;
};

export const ERROR_TEXTS: Record<ControllerErrorCode, ErrorText> = {
  BLUETOOTH_UNSUPPORTED: {
    icon: 'phone-portrait-outline',
    title: 'This phone can’t connect',
    advice: 'It has no Bluetooth Low Energy. Use another phone at the machine.',
  },
  PERMISSION_DENIED: {
    icon: 'lock-closed-outline',
    title: 'Bluetooth permission needed',
    advice:
      'Washwright uses Bluetooth only to reach washers. Allow it in settings, where it may be called Nearby devices or Location.',
  },
  BLUETOOTH_OFF: {
    icon: 'bluetooth',
    title: 'Bluetooth is off',
    advice: 'Turn it on to reach the machines nearby.',
  },
  LOCATION_OFF: {
    icon: 'location-outline',
    title: 'Location is off',
    advice:
      'This version of Android finds Bluetooth devices only while Location is on. Washwright never reads your position.',
  },
  SCAN_FAILED: {
    icon: 'search-outline',
    title: 'Couldn’t search',
    advice: 'The phone limits how often apps search. Wait half a minute and try again.',
  },
  CONNECTION_FAILED: {
    icon: 'unlink-outline',
    title: 'Couldn’t connect',
    advice: 'Move closer, check that no other phone is connected to the machine, and try again.',
  },
  PAIRING_FAILED: {
    icon: 'key-outline',
    title: 'Pairing didn’t finish',
    advice: 'Try again, and accept the pairing request when the phone shows it.',
  },
  STALE_PAIRING: {
    icon: 'key-outline',
    title: 'The pairing is out of date',
    advice: 'Forget this adapter in the phone’s Bluetooth settings, then try again.',
  },
  HANDSHAKE_FAILED: {
    icon: 'help-outline',
    title: 'Not a supported controller',
    advice: 'It didn’t identify itself as one. Check that you chose the right adapter.',
  },
  DISCONNECTED: {
    icon: 'unlink-outline',
    title: 'Connection lost',
    advice: 'Move closer to the machine and try again.',
  },
  TIMEOUT: {
    icon: 'hourglass-outline',
    title: 'The machine did not answer',
    advice: 'Check that it is switched on, move closer and try again.',
  },
  CANCELLED: {
    icon: 'stop-circle-outline',
    title: 'You cancelled the transfer',
    advice: 'You can continue from where it stopped.',
  },
  MACHINE_RUNNING: {
    icon: 'sync-outline',
    title: 'The machine is running a wash',
    advice: 'It accepts changes when the wash has finished.',
  },
  REVISION_MISMATCH: {
    icon: 'swap-horizontal-outline',
    title: 'The programs changed meanwhile',
    advice: 'Check that nobody is using the machine’s keypad, and try again.',
  },
  STAGING_MISMATCH: {
    icon: 'alert-outline',
    title: 'The programs did not arrive intact',
    advice: 'Try again to send them once more.',
  },
  REQUEST_REJECTED: {
    icon: 'hand-left-outline',
    title: 'The machine refused',
    advice: 'Switch it off and on, then try again.',
  },
  INVALID_RESPONSE: {
    icon: 'help-outline',
    title: 'The machine’s answer was unreadable',
    advice: 'Switch it off and on, then try again.',
  },
  VERIFICATION_FAILED: {
    icon: 'alert-outline',
    title: 'The read-back did not match',
    advice: 'Try again. If it happens twice, the controller may be faulty.',
  },
  MODEL_UNKNOWN: {
    icon: 'hardware-chip-outline',
    title: 'The controller has no model',
    advice: 'Go back to the machine and choose its model.',
  },
  MEMORY_EMPTY: {
    icon: 'file-tray-outline',
    title: 'The machine holds no programs',
    advice: 'Write a set to it first.',
  },
  SAVE_FAILED: {
    icon: 'save-outline',
    title: 'Couldn’t save on this phone',
    advice: 'Free some storage and try again.',
  },
  UNEXPECTED: {
    icon: 'alert-outline',
    title: 'Something went wrong',
    advice: 'Try again. If it happens twice, restart the app.',
  },
};
