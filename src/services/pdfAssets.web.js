import { pdfAsset } from './modules/pdfAsset';

const pdfAssetUrl = async (name) => pdfAsset(name).uri;

export { pdfAssetUrl };
