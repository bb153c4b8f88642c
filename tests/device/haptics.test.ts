import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { tick } from '../../lib/device/haptics';

jest.mock('expo-haptics');

test('a tick is a light tap', () => {
  jest.mocked(impactAsync).mockResolvedValue();

  tick();

  expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Light);
});

test('a phone that cannot tap only logs it', async () => {
  jest.mocked(impactAsync).mockRejectedValue(new Error('No vibrator'));
  const warning = new Promise((resolve) => jest.spyOn(console, 'warn').mockImplementation(resolve));

  tick();

  expect(await warning).toBe('The haptic tap failed.');
});
