<!-- These values mirror src/theme/colors.ts. -->
<resources>
    <color name="brand">#1E7A46</color>
    <color name="accent">#1E7A46</color>
    <color name="surface">#FFFFFF</color>
</resources>
