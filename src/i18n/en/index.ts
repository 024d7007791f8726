import account from './account.json';
import common from './common.json';
import discover from './discover.json';
import food from './food.json';
import planner from './planner.json';
import recipes from './recipes.json';
import shopping from './shopping.json';
import staff from './staff.json';

export const en = {
  ...account,
  ...common,
  ...discover,
  ...food,
  ...planner,
  ...recipes,
  ...shopping,
  ...staff,
};
