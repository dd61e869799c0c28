<resources>
    <color name="background">#0C0E0D</color>
    <color name="primary">#5CC270</color>
</resources>
