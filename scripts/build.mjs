import { installAndBuild } from './lib/steps.mjs';

await installAndBuild();
