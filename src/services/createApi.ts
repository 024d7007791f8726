import { createAccountApi, createSignInApi } from './accountApi';
import { createArticlesApi } from './articlesApi';
import { createEditorApi } from './editorApi';
import { createHttp } from './http';
import { createPlansApi } from './plansApi';
import { createRecipesApi } from './recipesApi';
import { createSupportApi } from './supportApi';
import { createSyncApi } from './syncApi';
import type { SendRequest } from './transport';

export type Api = ReturnType<typeof createApi>;

export function createApi(
  sendAnonymous: SendRequest,
  sendAuthorized: SendRequest,
) {
  const http = createHttp(sendAuthorized);
  return {
    signIn: createSignInApi(createHttp(sendAnonymous)),
    account: createAccountApi(http),
    articles: createArticlesApi(http),
    editor: createEditorApi(http),
    plans: createPlansApi(http),
    recipes: createRecipesApi(http),
    support: createSupportApi(http),
    sync: createSyncApi(http),
  };
}
