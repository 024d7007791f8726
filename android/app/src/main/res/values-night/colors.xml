<resources>
    <color name="accent">#6FCF97</color>
    <color name="surface">#121212</color>
</resources>
