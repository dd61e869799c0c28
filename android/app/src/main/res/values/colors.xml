<resources>
    <color name="background">#F4F5F4</color>
    <color name="primary">#1F7A35</color>
    <color name="icon_background">#1F7A35</color>
</resources>
