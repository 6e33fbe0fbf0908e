export { tidyPhones, tidyWebsite } from './tidy/contact.js';
export { importExtracts } from './importExtracts.js';
export { describeSummary } from './summary.js';
