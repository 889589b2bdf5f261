import nodemailer from 'nodemailer';

import { CODE } from './codes.js';

const TIMEOUT_MS = 15000;

const createMailer = ({ mailFrom, smtpUrl }) => {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return (email, code) =>
    transport
      .sendMail({
        from: mailFrom,
        to: { address: email, name: '' },
        subject: 'Your sign-in code',
        text: `Your code for Household Knowledge Organizer is ${code}.\n\nIt works once, for ${CODE.minutes} minutes. If you did not ask for it, you can ignore this message.\n`,
      })
      .catch(({ code, message }) => {
        // A mail server's own words often quote the recipient, who must stay out of the log.
        throw new Error(`The code was not mailed (${code}): ${message.replace(/\S+@\S+/g, 'an address')}`);
      });
};

const printCode = async (email, code) => {
  process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
};

export { createMailer, printCode };
