import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadContent } from '../../server/content/loadContent';
import { catalogueState } from '../../server/db/schema';
import { CONTENT_DIRECTORY } from '../../server/paths';
import { publishRecipe } from '../support/seedData';
import { editDraft, runEditorAction } from './support/requests';
import { setUpTestServer } from './support/setUpTestServer';

const RECORDS = [
  {
    kind: 'recipes',
    extension: 'yaml',
    changedId: 'aloo-gobi',
    editedId: 'aloo-paratha',
    removedId: 'banh-xeo',
  },
  {
    kind: 'articles',
    extension: 'md',
    changedId: 'iron',
    editedId: 'zinc',
    removedId: 'salt',
  },
  {
    kind: 'themed-plans',
    extension: 'yaml',
    changedId: 'spring-week',
    editedId: 'summer-week',
    removedId: 'winter-week',
  },
];

const server = setUpTestServer();
const directory = mkdtempSync(path.join(tmpdir(), 'lovage-content-'));

afterAll(() => rmSync(directory, { recursive: true }));

const readCatalogueState = () => server.db.select().from(catalogueState);

function copyContent(relativePath) {
  const targetPath = path.join(directory, relativePath);
  cpSync(path.join(CONTENT_DIRECTORY, relativePath), targetPath, {
    recursive: true,
  });
  return targetPath;
}

test('loading the same content again changes nothing', async () => {
  const stateBefore = await readCatalogueState();

  await loadContent(server.db, CONTENT_DIRECTORY);

  expect(await readCatalogueState()).toEqual(stateBefore);
});

describe('after loading a new release of the content', () => {
  let editor;
  let createdRecipe;

  const fetchDocument = async (kind, id) =>
    (await editor.get(`/editor/${kind}/${id}`)).body;

  async function publishChanges(kind, id, changes) {
    await editDraft(editor, `/editor/${kind}/${id}`, changes);
    await runEditorAction(editor, `/editor/${kind}/${id}`, 'publish');
  }

  beforeAll(async () => {
    editor = await server.createUser({ role: 'editor' });
    createdRecipe = await publishRecipe(editor);
    await editDraft(editor, '/editor/recipes/kanda-poha', {
      title: 'Discarded',
    });
    await runEditorAction(editor, '/editor/recipes/kanda-poha', 'discard');
    await publishChanges('ingredients', 'leek', { aisle: 'frozen' });
    [
      'ingredients',
      'usda-nutrients.json',
      'pictures/aloo-gobi.webp',
      'pictures/aloo-paratha.webp',
    ].forEach(copyContent);
    for (const { kind, extension, changedId, editedId } of RECORDS) {
      await publishChanges(kind, editedId, { title: 'From the editor' });
      for (const id of [changedId, editedId]) {
        const filePath = copyContent(`${kind}/${id}.${extension}`);
        writeFileSync(
          filePath,
          readFileSync(filePath, 'utf8').replace(
            /^title: .*/m,
            'title: From the file',
          ),
        );
      }
    }

    await loadContent(server.db, directory);
  });

  describe.each(RECORDS)(
    '$kind',
    ({ kind, changedId, editedId, removedId }) => {
      test('a changed file is applied', async () => {
        expect((await fetchDocument(kind, changedId)).draft.title).toBe(
          'From the file',
        );
      });

      test("an editor's change is kept", async () => {
        expect((await fetchDocument(kind, editedId)).draft.title).toBe(
          'From the editor',
        );
      });

      test('the record of a removed file is archived', async () => {
        expect((await fetchDocument(kind, removedId)).status).toBe('archived');
      });
    },
  );

  test("an editor's change to an ingredient is kept", async () => {
    expect((await fetchDocument('ingredients', 'leek')).draft.aisle).toBe(
      'frozen',
    );
  });

  test('a discarded draft does not stop a record from following its file', async () => {
    expect((await fetchDocument('recipes', 'kanda-poha')).status).toBe(
      'archived',
    );
  });

  test('a recipe that an editor created stays published', async () => {
    expect((await fetchDocument('recipes', createdRecipe.id)).status).toBe(
      'published',
    );
  });

  test('an invalid file is named, and nothing is loaded', async () => {
    const stateBefore = await readCatalogueState();
    writeFileSync(
      path.join(directory, 'articles/invalid.md'),
      'No front matter',
    );

    await expect(loadContent(server.db, directory)).rejects.toThrow(
      'invalid.md',
    );

    expect(await readCatalogueState()).toEqual(stateBefore);
  });
});
