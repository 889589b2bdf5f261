import { useEffect, useRef, useState } from 'react';

import { failure } from '../../../modules/failure';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { wipeTemporary } from '../../../services/temporary';
import { roomForAttachments, unstageAll } from '../../../store/files';
import { useAttempt, useDialog, useMenu, useToast } from '../../hooks';
import { Adding } from '../components/Adding';

const words = TEXT.files;

const SOURCES = [
  { glyph: GLYPH.camera, text: words.camera, value: 'camera' },
  { glyph: GLYPH.image, text: words.library, value: 'library' },
  { caption: words.filesCaption, glyph: GLYPH.file, text: words.files, value: 'files' },
];

// `unsaved` is how many files the form already holds, which the plan's totals do not count yet.
const useAddFiles = (unsaved, onAdd) => {
  const attempt = useAttempt();
  const dialog = useDialog();
  const menu = useMenu();
  const toast = useToast();
  const [problems, setProblems] = useState([]);
  const latest = useRef();

  useEffect(() => {
    latest.current = onAdd;

    return () => (latest.current = undefined);
  });

  const room = () => Math.max(0, roomForAttachments() - unsaved);

  // Opens the Paywall if the plan is too small, and resolves to whether there is room after that.
  const makeRoom = async (count) => {
    const { ok } = await attempt(() => room() < count && Promise.reject(failure('limit', { total: 'attachments' })), {
      onError: () => {},
    });

    return ok;
  };

  // A sheet covers the form meanwhile, so that it is not saved without its files.
  const stage = async (sources) => {
    const { stageFiles } = await import('./stageFiles');
    let work;
    const start = (onStart) => (work ??= stageFiles(sources, onStart));
    if (sources.length > 0) await dialog(Adding, { start, total: sources.length });

    return start(() => {});
  };

  const attach = async (sources) => {
    await makeRoom(sources.length);
    const overflow = sources.slice(room());
    const { added, refused } = await stage(sources.slice(0, room()));

    refused.push(...overflow.map(({ name }) => ({ text: words.noRoom, title: words.notAttached(name) })));
    setProblems(refused);
    if (added.length === 0) return;

    // The new rows can push the reasons off the screen.
    if (refused.length > 0) toast(words.someRefused(refused.length), { error: true });
    if (latest.current) return latest.current(added);

    toast(words.interrupted, { error: true });
    await unstageAll(added);
  };

  const add = async () => {
    setProblems([]);
    if (!(await makeRoom(1))) return setProblems([{ text: words.noRoom, title: words.nothingAttached }]);

    const from = await menu({ options: SOURCES, title: words.add });
    if (!from) return;

    let sources = [];
    try {
      const { pickFiles } = await import('../../../services/pickers');
      sources = await pickFiles(from);
      await attach(sources);
    } catch (error) {
      setProblems([{ text: words.refusal(error), title: words.nothingAttached }]);
    } finally {
      sources.forEach(({ close }) => close());
      wipeTemporary();
    }
  };

  return { add, dismiss: (problem) => setProblems(problems.filter((other) => other !== problem)), problems };
};

export { useAddFiles };
