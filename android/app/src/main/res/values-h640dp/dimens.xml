<resources>
    <dimen name="shield_scene_width">360dp</dimen>
    <dimen name="shield_scene_height">270dp</dimen>
</resources>
