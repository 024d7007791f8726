title: Hungarian cabbage noodles with cottage cheese
description: Cabbage cooked until brown and sweet, tangled with egg noodles and plenty of black pepper.
tags: [lunch, dinner, hungarian, spring, summer, autumn, winter, pasta, budget]
minutes: 35
servings: 2
published: 2026-09-02
ingredients:
  - 25 g butter
  - 450 g white-cabbage, finely shredded
  - 1 onion, thinly sliced
  - 0.25 tsp salt
  - 0.5 tsp caraway-seeds
  - 170 g tagliatelle, broken up
  - 200 g cottage-cheese
  - 0.75 tsp black-pepper
  - 0.5 tsp paprika
steps:
  - text: Melt the butter in a wide pan. Add the cabbage, onion, salt and caraway, cover and cook over a medium heat for 5 minutes, until wilted.
    uses: [butter, white-cabbage, onion, salt, caraway-seeds]
    timer: { minutes: 5, label: Wilt }
  - text: Uncover and fry over a medium-high heat for 18 minutes, stirring often, until deep golden.
    timer: { minutes: 18, label: Cabbage }
  - text: Meanwhile, boil the tagliatelle for about 7 minutes, until tender, and drain.
    uses: [tagliatelle]
    timer: { minutes: 7, label: Noodles }
  - text: Toss the noodles with the cabbage and pepper. Top with the cottage cheese and paprika.
    uses: [black-pepper, cottage-cheese, paprika]
