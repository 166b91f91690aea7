import { createPlaywrightConfig, VIEWPORTS } from '../support/playwrightConfig';

export default createPlaywrightConfig(Object.keys(VIEWPORTS), { testMatch: '*.screenshots.ts' });
