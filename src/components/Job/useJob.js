import { useState } from 'react';

import { TEXT } from '../../modules/strings';

// Long work on a file. `run(work)` gives `work` a function to report progress with, and never rejects.
const useJob = () => {
  const [job, setJob] = useState({});

  const report = (fraction) => {
    const progress = Math.round(fraction * 100) / 100;
    setJob((current) => (current.progress === progress ? current : { progress, running: true }));
  };

  const run = async (work) => {
    report(0);
    try {
      setJob({ result: await work(report) });
    } catch (error) {
      setJob({ problem: TEXT.transfer.problem(error) ?? TEXT.common.problem(error), reason: error.reason });
    }
  };

  return { ...job, run };
};

export { useJob };
