<!-- These values mirror src/theme/colors.ts. -->
<resources>
    <color name="accent">#67C992</color>
    <color name="surface">#121412</color>
</resources>
