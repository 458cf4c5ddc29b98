<resources>
    <dimen name="shield_scene_width">240dp</dimen>
    <dimen name="shield_scene_height">180dp</dimen>
</resources>
