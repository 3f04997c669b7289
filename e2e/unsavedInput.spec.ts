import type { Page } from '@playwright/test';
import { createPlayer, expect, test } from './support/fixtures';
import { startMatch } from './support/recording';
import { createTeam } from './support/teams';
import { createDraft, getButton, openTab, selectFixture, startTournament } from './support/tournaments';

interface GuardedSheet {
  /** Opens a phone at the screen that has the sheet. */
  openScreen: (openPhone) => Promise<{ page: Page }>;
  openSheet: (page: Page) => Promise<void>;
  changeInput: (page: Page) => Promise<void>;
}

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

async function openTournament(openPhone, createTournament = startTournament) {
  const player = await createPlayer();
  return openPhone({ player, path: await createTournament(player, ['Reds', 'Blues']) });
}

const RENAME_SHEET: GuardedSheet = {
  openScreen: openTournament,
  openSheet: page => pressButtons(page, 'More options', 'Rename'),
  changeInput: page => page.getByRole('textbox').fill('Winter Fives'),
};

const SHEETS: Record<string, GuardedSheet> = {
  rename: RENAME_SHEET,
  'fixture result': {
    openScreen: openTournament,
    async openSheet(page) {
      await openTab(page, 'Fixtures');
      await pressButtons(page, 'Reds v Blues', 'Enter result');
    },
    changeInput: page => pressButtons(page, 'Increase Reds goals'),
  },
  seeding: {
    openScreen: openPhone => openTournament(openPhone, createDraft),
    openSheet: page => pressButtons(page, 'Change seeding'),
    changeInput: page => pressButtons(page, 'Move Blues up'),
  },
  'fixture details': {
    async openScreen(openPhone) {
      const player = await createPlayer();
      await startTournament(player, ['Reds', 'Blues']);
      return openPhone({ player });
    },
    openSheet: page => selectFixture(page, 'Reds v Blues'),
    changeInput: page => page.getByLabel('Venue').fill('Mabley Green'),
  },
  'team member': {
    async openScreen(openPhone) {
      const player = await createPlayer();
      const team = await createTeam(player, 'Wick', ['Sam Patel']);
      return openPhone({ player, path: `${team.path}/roster` });
    },
    openSheet: page => pressButtons(page, /^Sam Patel/),
    changeInput: page => page.getByLabel('Shirt number').fill('9'),
  },
  'final whistle': {
    openScreen: async openPhone => openPhone((await startMatch(await createPlayer())).phoneOptions),
    openSheet: page => pressButtons(page, 'More options', 'Finish match'),
    changeInput: page => page.getByRole('switch', { name: 'Penalty shoot-out' }).click(),
  },
};

async function openSheet(openPhone, sheet: GuardedSheet) {
  const { page } = await sheet.openScreen(openPhone);
  await sheet.openSheet(page);
  return page;
}

async function swipeSheetDown(page: Page, title: string) {
  const heading = page.getByRole('dialog').getByRole('heading', { name: title });
  await heading.hover();
  // The handle is the strip above the title.
  const { x, y } = (await heading.boundingBox())!;
  await page.mouse.move(x + 100, y - 10);
  await page.mouse.down();
  await page.mouse.move(x + 100, page.viewportSize()!.height - 1, { steps: 10 });
  await page.mouse.up();
}

for (const [name, sheet] of Object.entries(SHEETS)) {
  test(`the ${name} sheet asks before discarding a change`, async ({ openPhone }) => {
    const page = await openSheet(openPhone, sheet);
    await sheet.changeInput(page);

    await pressButtons(page, 'Close', 'Discard');

    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test(`the unchanged ${name} sheet closes without a question`, async ({ openPhone }) => {
    const page = await openSheet(openPhone, sheet);

    await pressButtons(page, 'Close');

    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}

test('Keep editing after a tap on the backdrop keeps the input', async ({ openPhone }) => {
  const page = await openSheet(openPhone, RENAME_SHEET);
  await RENAME_SHEET.changeInput(page);

  await page.mouse.click(100, 200);
  await pressButtons(page, 'Keep editing');

  await expect(page.getByRole('textbox')).toHaveValue('Winter Fives');
});

test('Keep editing after a swipe returns to the sheet, which then saves', async ({ openPhone }) => {
  const page = await openSheet(openPhone, RENAME_SHEET);
  await RENAME_SHEET.changeInput(page);

  await swipeSheetDown(page, 'Rename');
  await pressButtons(page, 'Keep editing');
  await expect(getButton(page, 'Save')).toBeInViewport();
  await pressButtons(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Winter Fives' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
