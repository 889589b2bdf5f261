import { prepare } from '../../../modules/attachments/prepare';
import { TEXT } from '../../../modules/strings';
import { openPicture } from '../../../services/pictures';
import { vault } from '../../../store';

// One at a time, so that one file is in memory. A file that is refused does not stop the rest.
const stageFiles = async (sources, onStart) => {
  const [added, refused] = [[], []];

  for (const [index, source] of sources.entries()) {
    onStart(index);
    try {
      const { bytes, data } = await prepare(source, openPicture);
      added.push({ data, file: await vault.stageFile(bytes), id: vault.newId(), kind: 'attachment', type: 'create' });
    } catch (error) {
      refused.push({ text: TEXT.files.refusal(error), title: TEXT.files.notAttached(source.name) });
    }
  }

  return { added, refused };
};

export { stageFiles };
