// The frame may open the print dialog and nothing else: no script in it runs.
const printPage = (html) =>
  new Promise((resolve) => {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, tabIndex: -1 });
    frame.setAttribute('aria-hidden', 'true');
    frame.setAttribute('sandbox', 'allow-modals allow-same-origin');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';

    frame.onload = () => {
      frame.contentWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
      frame.contentWindow.print();
      resolve();
    };
    document.body.append(frame);
  });

const sharePage = undefined;

export { printPage, sharePage };
