import { editorRecords } from '../../server/db/schema';
import { createCatalogueDraft } from '../support/seedData';
import { expect, isolatedTest, test } from './support/fixtures';
import { searchChooser } from './support/phone';

// Drafts are not public, so only a test that publishes needs a server of its own.
test.beforeEach(async ({ sharedServer }) => {
  await sharedServer.db.delete(editorRecords);
});

async function openDocument(server, openPhone, tab, title) {
  const editor = await server.createUser({ role: 'editor' });
  const phone = await openPhone({ user: editor, path: '/editor' });
  await phone.tapTab(tab);
  await phone.fill('Search by name', title);
  await phone.tap(`${title} Published`);
  await expect(phone.findButton('Publish changes')).toBeDisabled();
  return { editor, phone };
}

async function saveAsOtherEditor(editor, changes) {
  const { body } = await editor.get('/editor/recipes/chana-masala');
  await editor.put('/editor/recipes/chana-masala', {
    version: body.version,
    draft: { ...body.draft, ...changes },
  });
}

for (const path of ['/editor', '/inbox']) {
  test(`a member's deep link to ${path} opens Discover`, async ({
    server,
    openPhone,
  }) => {
    const phone = await openPhone({ user: await server.createUser(), path });

    await expect(phone.findByRole('region', 'New')).toBeVisible();
  });
}

test('publishing lists what a recipe lacks', async ({ server, openPhone }) => {
  const phone = await openPhone({
    user: await server.createUser({ role: 'editor' }),
    path: '/editor',
  });
  await phone.tap('New recipe');
  await phone.fill('Title', 'Unfinished');
  await phone.fill('Ingredients', '100 g zorbles');

  await phone.tap('Publish');

  await expect(
    phone.findText(/^Before this can be published/).first(),
  ).toContainText(/“100 g zorbles”.*Add a photo.*Choose a meal/s);
});

isolatedTest(
  'a saved edit goes live only on Publish changes',
  async ({ server, openPhone }) => {
    const { phone } = await openDocument(
      server,
      openPhone,
      'Recipes',
      'Chana masala',
    );
    const getLiveTitle = async () =>
      (await server.guest.get('/recipes/chana-masala')).body.title;

    await phone.fill('Title', 'Chole');
    await phone.tap('Save draft');
    await expect(phone.findText('Draft saved')).toBeVisible();
    expect(await getLiveTitle()).toBe('Chana masala');
    await phone.tap('Publish changes');

    await expect.poll(getLiveTitle).toBe('Chole');
  },
);

test("edits of different fields are combined with another editor's", async ({
  server,
  openPhone,
}) => {
  const { editor, phone } = await openDocument(
    server,
    openPhone,
    'Recipes',
    'Chana masala',
  );
  await saveAsOtherEditor(editor, { prepMinutes: 44 });

  await phone.fill('Title', 'Chole');
  await phone.tap('Save draft');
  await phone.tap('Combine both edits');
  await phone.tap('Save draft');

  await expect
    .poll(
      async () => (await editor.get('/editor/recipes/chana-masala')).body.draft,
    )
    .toMatchObject({ title: 'Chole', prepMinutes: 44 });
});

test('edits of the same field are both kept, one as a copy', async ({
  server,
  openPhone,
}) => {
  const { editor, phone } = await openDocument(
    server,
    openPhone,
    'Recipes',
    'Chana masala',
  );
  await saveAsOtherEditor(editor, { title: 'Chole theirs' });

  await phone.fill('Title', 'Chole ours');
  await phone.tap('Save draft');
  await expect(
    phone.findText('They have “Chole theirs”, you have “Chole ours”'),
  ).toBeVisible();
  await phone.tap('Save mine as a copy');

  await expect
    .poll(async () =>
      (await editor.get('/editor/recipes?q=chole')).body.items.map(
        ({ title }) => title,
      ),
    )
    .toEqual(['Chole ours (copy)', 'Chole theirs']);
});

isolatedTest(
  'archiving shows the themed plan that uses a recipe',
  async ({ server, openPhone }) => {
    const { body: plan } = await server.guest.get('/themed-plans/lighter-week');
    const { phone } = await openDocument(
      server,
      openPhone,
      'Recipes',
      plan.recipes[0].title,
    );

    await phone.tap('More actions');
    await phone.tap('Archive');
    await expect(
      phone.findText(`In the themed plan “${plan.title}”`),
    ).toBeVisible();
    await phone.tap('Archive');

    await expect(phone.findText(/^Archived$/)).toBeVisible();
  },
);

isolatedTest(
  'an article is previewed as Markdown and published',
  async ({ server, openPhone }) => {
    const phone = await openPhone({
      user: await server.createUser({ role: 'editor' }),
      path: '/editor',
    });
    await phone.tapTab('Articles');
    await phone.tap('New article');
    await phone.fill('Title', 'On lovage');
    await phone.fill('Summary', 'A herb.');
    await phone.fill('Tags', 'Herbs, cooking ');
    await phone.fill('Text', '## How it tastes\n\nLike celery.');
    await phone.tap('Link a recipe');
    await searchChooser(phone, 'Chana masala');
    await phone.tap('Choose Chana masala');

    await phone.tapTab('Preview');
    await expect(phone.findText(/^How it tastes$/)).toBeVisible();
    await phone.tap('Publish');

    await expect
      .poll(
        async () => (await server.guest.get('/articles?tag=herbs')).body.items,
      )
      .toMatchObject([
        { title: 'On lovage', linkedRecipeIds: ['chana-masala'] },
      ]);
  },
);

isolatedTest(
  'a meal of a themed plan is replaced in the week view',
  async ({ server, openPhone }) => {
    const { phone } = await openDocument(
      server,
      openPhone,
      'Plans',
      'A lighter week',
    );

    await phone.tap(/^Monday breakfast: /);
    await phone.tap('Swap');
    await searchChooser(phone, 'Banana pancakes');
    await phone.tap('Choose Banana pancakes');
    await phone.tap('Publish changes');

    await expect
      .poll(
        async () =>
          (await server.guest.get('/themed-plans/lighter-week')).body.entries[0]
            .recipeId,
      )
      .toBe('banana-pancakes');
  },
);

isolatedTest(
  "changing an ingredient's flag changes the diet of its recipes",
  async ({ server, openPhone }) => {
    const { phone } = await openDocument(
      server,
      openPhone,
      'Ingredients',
      'Garam masala',
    );

    await phone.tap(/^Contains fish/, 'checkbox');
    await phone.tap('Publish changes');
    await phone.tap('Update all recipes');

    await expect
      .poll(
        async () => (await server.guest.get('/recipes/chana-masala')).body.diet,
      )
      .toBe('flexitarian');
  },
);

test('leaving with unsaved edits asks first', async ({ server, openPhone }) => {
  const { phone } = await openDocument(
    server,
    openPhone,
    'Recipes',
    'Chana masala',
  );
  await phone.fill('Title', 'Chole');

  await phone.tap('Back');
  await phone.tap('Keep editing');

  await expect(phone.findField('Title')).toHaveValue('Chole');
});

test.describe('an unsaved edit', () => {
  async function editTitle(server, openPhone) {
    const opened = await openDocument(
      server,
      openPhone,
      'Recipes',
      'Chana masala',
    );
    await opened.phone.fill('Title', 'Chole');
    return opened;
  }

  test('survives a restart, and still conflicts with a newer save', async ({
    server,
    openPhone,
  }) => {
    const { editor, phone } = await editTitle(server, openPhone);
    await saveAsOtherEditor(editor, { title: 'Chole theirs' });

    await phone.page.goto('/editor');
    await phone.tapFirst(/^Chole (?!theirs)/);
    await phone.tap('Save draft');
    await phone.findByRole('dialog').getByRole('button').first().tap();

    await expect(phone.findField('Title')).toHaveValue('Chole (copy)');
  });

  test('is gone once it is discarded', async ({ server, openPhone }) => {
    const { phone } = await editTitle(server, openPhone);

    await phone.tap('Back');
    await phone.tap('Discard');

    await expect(phone.findButton('Chana masala Published')).toBeVisible();
    await expect(phone.findButton(/^Chole/)).toHaveCount(0);
  });
});

test('an edit of a draft that another editor deleted is saved as a new draft', async ({
  server,
  openPhone,
}) => {
  const editor = await server.createUser({ role: 'editor' });
  const { id, version } = await createCatalogueDraft(editor, {
    title: 'Gruel',
  });
  const phone = await openPhone({ user: editor, path: '/editor' });
  await phone.tap(/^Gruel Draft/);
  await phone.fill('Title', 'Better gruel');
  await editor.post(`/editor/recipes/${id}/discard`, { version });

  await phone.tap('Save draft');
  await phone.tap('Save as a new draft');

  await expect(phone.findField('Title')).toHaveValue('Better gruel (copy)');
});

test('an ingredient is found by its alias', async ({ server, openPhone }) => {
  const phone = await openPhone({
    user: await server.createUser({ role: 'editor' }),
    path: '/editor',
  });
  await phone.tapTab('Ingredients');

  await phone.fill('Search by name', 'zucchini');

  await expect(phone.findButton('Courgette Published')).toBeVisible();
});

test('a cleared figure stays empty once it is saved', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openDocument(
    server,
    openPhone,
    'Ingredients',
    'Tahini',
  );
  await phone.fill('Iron, mg', '');

  await phone.tap('Save draft');

  await expect(phone.findButton('Save draft')).toBeDisabled();
  await expect(phone.findField('Iron, mg')).toHaveValue('');
});
