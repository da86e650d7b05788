<resources>
    <!-- The same values as in src/config/theme.ts. -->
    <color name="screen_background">#131313</color>
    <color name="accent">#FF6B9D</color>
</resources>
