import { toBase64 } from '../../../../protocol/bytes';
import { vault } from '../../../store';

const load = async ({ id, mime, name }) => ({ name, uri: `data:${mime};base64,${toBase64(await vault.readFile(id))}` });

const loadBlock = async (block) => ({ ...block, pictures: await Promise.all((block.pictures ?? []).map(load)) });

// A page may load nothing, so its photos go inside it.
const withPictures = async (sheet) => ({
  ...sheet,
  sections: await Promise.all(
    sheet.sections.map(async (section) => ({ ...section, blocks: await Promise.all(section.blocks.map(loadBlock)) })),
  ),
});

export { withPictures };
