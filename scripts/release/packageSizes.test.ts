import { calculatePackageSizes } from './packageSizes';

test('sums the modules of a package', () => {
  const packageSizes = calculatePackageSizes([
    { path: 'node_modules/lodash/sumBy.js', sourceByteCount: 10 },
    { path: 'node_modules/lodash/fp/map.js', sourceByteCount: 5 },
  ]);

  expect(packageSizes).toEqual([{ name: 'lodash', sourceByteCount: 15 }]);
});

test('lists the largest package first', () => {
  const packageSizes = calculatePackageSizes([
    { path: 'node_modules/react/index.js', sourceByteCount: 9 },
    { path: 'node_modules/zod/index.js', sourceByteCount: 10 },
  ]);

  expect(packageSizes).toMatchObject([{ name: 'zod' }, { name: 'react' }]);
});

test.each([
  ['node_modules/@babel/runtime/helpers/extends.js', '@babel/runtime'],
  ['node_modules/outer/node_modules/inner/index.js', 'inner'],
  ['src/app/App.tsx', '(app)'],
])('attributes %s to %s', (path, name) => {
  expect(calculatePackageSizes([{ path, sourceByteCount: 1 }])).toMatchObject([{ name }]);
});
