<resources>
    <color name="background">#FBF6EE</color>
    <color name="accent">#CF3D18</color>
    <color name="icon_background">#1F443D</color>

    <!-- The shield is a night scene in both themes, like the locked card on Home. -->
    <color name="shield_sky_middle">#10262B</color>
    <color name="shield_sky_bottom">#1B3A3F</color>
    <color name="shield_ground">#0C1715</color>
    <color name="shield_text">#FFF4E2</color>
    <color name="shield_text_muted">#A3B2AC</color>
    <color name="shield_accent">#FF7A52</color>
    <color name="shield_on_accent">#1C0D07</color>
    <color name="shield_ripple">#40FFF4E2</color>
</resources>
