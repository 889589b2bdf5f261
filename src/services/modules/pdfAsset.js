import { Asset } from 'expo-asset';

// What pdf.js loads as it meets the need: the decoders for scans, the two symbol fonts that systems lack, and the
// character maps of the usual Chinese, Japanese and Korean encodings. Metro needs each pattern written out.
const folders = () => [
  require.context('../../../node_modules/pdfjs-dist/wasm', false, /(jbig2|openjpeg)\.wasm$/),
  require.context('../../../node_modules/pdfjs-dist/standard_fonts', false, /(Dingbats|Symbol)\.pfb$/),
  require.context(
    '../../../node_modules/pdfjs-dist/cmaps',
    false,
    /(-UCS2|(UCS2|UTF16|90msp?-RKSJ|GBK?-EUC|ETen(ms)?-B5|KSC-EUC|KSCms-UHC)-[HV])\.bcmap$/,
  ),
];

// Throws for a file that the app does not carry.
const pdfAsset = (name) => {
  const path = `./${name}`;
  const folder = folders().find((each) => each.keys().includes(path));
  if (!folder) throw new Error(`No ${name} in this app`);

  return Asset.fromModule(folder(path));
};

export { pdfAsset };
