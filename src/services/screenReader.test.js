import { AccessibilityInfo } from 'react-native';

import { createScreenReader } from './screenReader';

test('queues an announcement behind the one in progress', () => {
  createScreenReader().announce('Goal');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Goal', {
    queue: true,
  });
});
