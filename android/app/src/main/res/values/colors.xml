<resources>
    <color name="primary">#FFB800</color>
    <color name="primary_text">#B45309</color>
    <color name="surface">#FFFFFF</color>
</resources>
