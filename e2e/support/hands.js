import { expect } from '@playwright/test';

// What a person does with a page, by the names that they see.
const hands = (page) => {
  const button = (name) => page.getByRole('button', { exact: true, name });
  const box = (name) => page.getByRole('textbox', { exact: true, name });

  return {
    box,
    button,
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    search: (query) => page.getByRole('searchbox').fill(query),
    sees: (text) => expect(page.getByText(text, { exact: true }).filter({ visible: true }).first()).toBeVisible(),
    seesHeading: (name) => expect(page.getByRole('heading', { exact: true, name })).toBeVisible(),
    tap: async (...names) => {
      for (const name of names) await button(name).last().click();
    },
  };
};

export { hands };
