import {
  createOwnRecipe,
  createTimestamp,
  generatePlan,
  planMeals,
  saveRecipes,
} from '../../support/seedData';
import {
  buildManualItem,
  buildReceipt,
  PIXEL_DATA_URI,
  putItems,
} from './requests';

/** Stores one record of each kind for `user`, with `marker` in every text. */
export async function fillAccount(user, agent, marker) {
  const receipt = buildReceipt();
  await user.post('/account/purchase', { receipt });
  const picture = await user.post('/pictures', { image: PIXEL_DATA_URI });
  const recipe = await createOwnRecipe(user, {
    title: marker,
    imageUrl: picture.body.imageUrl,
  });
  await saveRecipes(user, 1);
  await generatePlan(user);
  await planMeals(user, [
    { recipeId: recipe.id, changedAt: createTimestamp(1000) },
  ]);
  await putItems(user, [buildManualItem({ name: marker })]);
  const ticket = await user.post('/tickets', {
    message: marker,
    screenshot: PIXEL_DATA_URI,
  });
  await agent.post(`/tickets/${ticket.body.id}/replies`, { text: marker });
  return {
    recipeId: recipe.id,
    ticketId: ticket.body.id,
    subscriptionId: JSON.parse(receipt).subscriptionId,
  };
}
