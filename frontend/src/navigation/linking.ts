import type { LinkingOptions } from '@react-navigation/native';
import { ABILITY_FOR, type StackParams } from './routes';
import { TABS } from './tabs';

/** `BatchDetail` is at /app/batch-detail, with its params in the query. */
function pathsOf(screens: object): Record<string, string> {
  return Object.fromEntries(Object.keys(screens).map((name) => [name, name.replace(/\B[A-Z]/g, '-$&').toLowerCase()]));
}

export const FARM_LINKS: LinkingOptions<StackParams> = {
  prefixes: ['aquafarm://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(ABILITY_FOR) },
  },
};
