import { nativeModules } from '../../test/native/support/nativeModules';
import { haptics } from './haptics';

test.each([
  ['tap', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('triggerFeedback maps %s to %s', (type, expectedNativeType) => {
  haptics.triggerFeedback(type);

  expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(
    expectedNativeType,
    expect.anything()
  );
});
