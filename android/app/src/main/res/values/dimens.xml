<resources>
    <dimen name="shield_scene_width">112dp</dimen>
    <dimen name="shield_scene_height">84dp</dimen>
</resources>
