import { createServicesWithHistory } from '../benchmark/histories';
import {
  ANIMATIONS,
  countAnimationRenders,
  countTabRendersOnRise,
} from '../benchmark/renderCounts';

test("a rise in today's count renders Home once and no other tab", async () => {
  const renderCounts = await countTabRendersOnRise(createServicesWithHistory(7));

  expect(renderCounts).toEqual({ home: 1, history: 0, settings: 0 });
});

test.each(ANIMATIONS)('the %s animation causes no React render', async animation => {
  const renderCount = await countAnimationRenders(createServicesWithHistory(7), animation);

  expect(renderCount).toBe(0);
});
