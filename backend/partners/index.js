export { importPartnerList } from './importList.js';
export { relinkPartnerRows } from './link.js';
