import { createPlaywrightConfig } from '../support/playwrightConfig';

export default createPlaywrightConfig(['tablet', 'phone']);
