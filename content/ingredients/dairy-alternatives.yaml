soy-drink:
  name: soya drink
  aliases: [soy milk, soya milk, soymilk, soy drink, unsweetened soy milk, unsweetened soya milk]
  aisle: chilled
  links: [soy]
  usda: '16120'
  fdcId: 172446
  footprint: soy-drink
  density: 1.03
  weights: { carton: 1030 }
  unit: ml

fortified-soy-drink:
  name: fortified soya drink
  aliases: [fortified soy milk, fortified soya milk, fortified soy drink]
  aisle: chilled
  links: [soy-drink]
  usda: '16139'
  fdcId: 172456
  footprint: soy-drink
  density: 1.03
  weights: { carton: 1030 }
  unit: ml

oat-drink:
  name: oat drink
  aliases: [oat milk, oatmilk, unsweetened oat milk, barista oat milk]
  aisle: chilled
  links: [oat, gluten]
  estimate: { '08120': 0.09, '04582': 0.01, '02047': 0.001 }
  footprint: soy-drink
  density: 1.03
  weights: { carton: 1030 }
  unit: ml

fortified-oat-drink:
  name: fortified oat drink
  aliases: [fortified oat milk]
  aisle: chilled
  links: [oat-drink]
  estimate: { '14639': 0.9, '08120': 0.025 }
  footprint: soy-drink
  density: 1.03
  weights: { carton: 1030 }
  unit: ml

almond-drink:
  name: almond drink
  aliases: [almond milk, unsweetened almond milk]
  aisle: chilled
  links: [almond]
  estimate: { '12061': 0.025, '02047': 0.001 }
  footprint: soy-drink
  density: 1.03
  weights: { carton: 1030 }
  unit: ml

fortified-almond-drink:
  name: fortified almond drink
  aliases: [fortified almond milk]
  aisle: chilled
  links: [almond-drink]
  usda: '14091'
  fdcId: 174832
  footprint: soy-drink
  density: 1.03
  weights: { carton: 1030 }
  unit: ml

rice-drink:
  name: rice drink
  aliases: [rice milk]
  aisle: chilled
  links: [rice]
  estimate: { '20061': 0.07, '19335': 0.04, '04582': 0.009, '02047': 0.001 }
  footprint: soy-drink
  density: 1.03
  unit: ml

fortified-rice-drink:
  name: fortified rice drink
  aliases: [fortified rice milk]
  aisle: chilled
  links: [rice-drink]
  usda: '14639'
  fdcId: 171942
  footprint: soy-drink
  density: 1.03
  unit: ml

cashew-drink:
  name: cashew drink
  aliases: [cashew milk]
  aisle: chilled
  links: [cashew]
  estimate: { '12087': 0.04, '02047': 0.001 }
  footprint: soy-drink
  density: 1.03
  unit: ml

hazelnut-drink:
  name: hazelnut drink
  aliases: [hazelnut milk]
  aisle: chilled
  links: [hazelnut]
  estimate: { '12120': 0.028, '19335': 0.03, '02047': 0.001 }
  footprint: soy-drink
  density: 1.03
  unit: ml

hemp-drink:
  name: hemp drink
  aliases: [hemp milk]
  aisle: chilled
  links: [hemp-seeds]
  estimate: { '12012': 0.045, '02047': 0.001 }
  footprint: soy-drink
  density: 1.03
  unit: ml

fortified-coconut-drink:
  name: fortified coconut drink
  aliases: [coconut milk drink, coconut milk beverage]
  aisle: chilled
  links: [coconut]
  usda: '14171'
  fdcId: 174116
  footprint: soy-drink
  density: 1.03
  unit: ml

plant-drink:
  name: plant drink
  aliases: [plant milk, plant-based milk, non-dairy milk, nondairy milk, dairy-free milk, vegan milk]
  aisle: chilled
  links: [soy, oat, gluten, almond, coconut, cashew]
  estimate: { '16120': 1 }
  footprint: soy-drink
  density: 1.03
  unit: ml

nut-drink:
  name: nut drink
  aliases: [nut milk]
  aisle: chilled
  links: [almond, cashew, hazelnut]
  estimate: { '12061': 0.025, '02047': 0.001 }
  footprint: soy-drink
  density: 1.03
  unit: ml

soy-cream:
  name: soya cream
  aliases: [soy cream, soy creamer, soya single cream]
  aisle: chilled
  links: [soy]
  estimate: { '16120': 0.6, '04506': 0.14 }
  footprint: soy-drink
  density: 1
  weights: { carton: 250 }
  unit: ml

oat-cream:
  name: oat cream
  aliases: [oat creamer]
  aisle: chilled
  links: [oat, gluten]
  estimate: { '08120': 0.09, '04582': 0.12, '02047': 0.001 }
  footprint: soy-drink
  density: 1
  weights: { carton: 250 }
  unit: ml

plant-cream:
  name: plant cream
  aliases: [vegan cream, dairy-free cream, plant-based cream, non-dairy cream]
  aisle: chilled
  links: [soy, oat, gluten, coconut]
  estimate: { '16120': 0.6, '04506': 0.14 }
  footprint: soy-drink
  density: 1
  weights: { carton: 250 }
  unit: ml

soy-yoghurt:
  name: soya yoghurt
  aliases: [soy yogurt, soy yoghurt, soya yogurt, plain soya yoghurt]
  aisle: chilled
  links: [soy]
  estimate: { '16120': 0.6, '16122': 0.023, '04044': 0.012 }
  footprint: soy-drink
  density: 1.04
  weights: { tub: 500 }
  unit: g

fortified-soy-yoghurt:
  name: fortified soya yoghurt
  aliases: [fortified soy yogurt, fortified soy yoghurt]
  aisle: chilled
  links: [soy-yoghurt]
  estimate: { '16139': 0.975, '16122': 0.016, '04044': 0.007 }
  footprint: soy-drink
  density: 1.04
  weights: { tub: 500 }
  unit: g

greek-style-soy-yoghurt:
  name: Greek-style soya yoghurt
  aliases: [high-protein soya yoghurt, Greek-style soy yogurt, vegan Greek yogurt, vegan Greek yoghurt]
  aisle: chilled
  links: [soy-yoghurt]
  estimate: { '16120': 0.65, '16122': 0.042, '04044': 0.02 }
  footprint: soy-drink
  density: 1.04
  weights: { tub: 400 }
  unit: g

coconut-yoghurt:
  name: coconut yoghurt
  aliases: [coconut yogurt, coconut milk yogurt]
  aisle: chilled
  links: [coconut]
  estimate: { '12117': 0.55, '20027': 0.03 }
  footprint: soy-drink
  density: 1.04
  weights: { tub: 350 }
  unit: g

oat-yoghurt:
  name: oat yoghurt
  aliases: [oat yogurt]
  aisle: chilled
  links: [oat, gluten]
  estimate: { '08120': 0.12, '04582': 0.025, '20027': 0.02 }
  footprint: soy-drink
  density: 1.04
  weights: { tub: 400 }
  unit: g

plant-yoghurt:
  name: plant yoghurt
  aliases: [vegan yoghurt, vegan yogurt, dairy-free yoghurt, dairy-free yogurt, plant-based yoghurt, plant-based yogurt, non-dairy yogurt]
  aisle: chilled
  links: [soy, coconut, almond, oat, gluten, cashew]
  estimate: { '16120': 0.6, '16122': 0.023, '04044': 0.012 }
  footprint: soy-drink
  density: 1.04
  unit: g

oat-creme-fraiche:
  name: oat crème fraîche
  aliases: [oat fraîche, vegan crème fraîche]
  aisle: chilled
  links: [oat, gluten]
  estimate: { '08120': 0.09, '04582': 0.14, '20027': 0.03 }
  footprint: soy-drink
  density: 1
  weights: { tub: 200 }
  unit: g

vegan-soured-cream:
  name: vegan soured cream
  aliases: [vegan sour cream, dairy-free sour cream]
  aisle: chilled
  links: [soy, coconut, cashew]
  estimate: { '16120': 0.7, '04047': 0.15, '20027': 0.04 }
  footprint: soy-drink
  density: 1
  unit: g

vegan-cheese:
  name: vegan cheese
  aliases: [dairy-free cheese, plant-based cheese, vegan Cheddar, vegan Cheddar cheese, vegan grated cheese, vegan shredded cheese]
  aisle: chilled
  links: [coconut, cashew, almond, soy]
  estimate: { '04047': 0.22, '20027': 0.23, '02047': 0.02 }
  footprint: palm-oil
  density: 0.47
  weights: { slice: 20 }
  unit: g

vegan-mozzarella:
  name: vegan mozzarella
  aliases: [dairy-free mozzarella, vegan mozzarella cheese]
  aisle: chilled
  links: [coconut, cashew, almond, soy]
  estimate: { '04047': 0.21, '20027': 0.22, '02047': 0.017 }
  footprint: palm-oil
  density: 0.47
  unit: g

vegan-feta:
  name: vegan feta
  aliases: [dairy-free feta, vegan feta cheese]
  aisle: chilled
  links: [coconut, cashew, almond, soy]
  estimate: { '04047': 0.28, '20027': 0.12, '02047': 0.018 }
  footprint: palm-oil
  density: 0.63
  weights: { block: 200 }
  unit: g

vegan-cream-cheese:
  name: vegan cream cheese
  aliases: [dairy-free cream cheese, vegan soft cheese]
  aisle: chilled
  links: [coconut, soy, almond, cashew]
  estimate: { '04047': 0.22, '20027': 0.08, '02047': 0.012 }
  footprint: palm-oil
  density: 0.98
  weights: { tub: 170 }
  unit: g

vegan-hard-cheese:
  name: vegan hard cheese
  aliases: [vegan Parmesan, vegan Parmesan cheese]
  aisle: chilled
  links: [coconut, cashew]
  estimate: { '04047': 0.18, '20027': 0.35, '02047': 0.025 }
  footprint: palm-oil
  density: 0.4
  unit: g

vegan-butter:
  name: vegan butter
  aliases: [plant butter, dairy-free butter, dairy-free spread, dairy-free margarine, vegan margarine, vegan spread, plant-based butter, Earth Balance, Earth Balance spread]
  aisle: chilled
  links: [soy, coconut]
  estimate: { '04610': 1 }
  footprint: palm-oil
  density: 0.96
  weights: { stick: 113, knob: 15, block: 250 }
  unit: g

margarine:
  name: margarine
  aliases: [baking spread, buttery spread, marg, olive oil spread, sunflower spread, I Can't Believe It's Not Butter, Stork]
  aisle: chilled
  links: [milk, soy]
  animal: [product]
  usda: '04610'
  fdcId: 172346
  footprint: palm-oil
  density: 0.96
  weights: { stick: 113, knob: 15 }
  unit: g

vegan-protein-powder:
  name: vegan protein powder
  aliases: [plant protein powder, plant-based protein powder]
  aisle: other
  links: [soy]
  estimate: { '16122': 1 }
  footprint: tofu
  density: 0.4
  weights: { scoop: 30 }
  unit: g
