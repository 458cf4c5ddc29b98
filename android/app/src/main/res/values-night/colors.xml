<resources>
    <color name="background">#0C1715</color>
    <color name="accent">#FF7A52</color>
</resources>
