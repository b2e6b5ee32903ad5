import { mascot } from './mascot';

test.each(Object.entries(mascot.lines))(
  'the %s mood has at least 8 distinct lines',
  (_mood, lines) => {
    expect(new Set(lines).size).toBeGreaterThanOrEqual(8);
  },
);
