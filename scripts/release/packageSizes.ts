import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import type { BundledModule } from './buildBundle';

interface PackageSize {
  name: string;
  sourceByteCount: number;
}

function getPackageName(modulePath: string): string {
  return /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1] ?? '(app)';
}

/** Returns the total source size of each package in `modules`, largest first. */
export function calculatePackageSizes(modules: BundledModule[]): PackageSize[] {
  return Object.entries(groupBy(modules, ({ path }) => getPackageName(path)))
    .map(([name, packageModules]) => ({
      name,
      sourceByteCount: sumBy(packageModules, 'sourceByteCount'),
    }))
    .sort((first, second) => second.sourceByteCount - first.sourceByteCount);
}
