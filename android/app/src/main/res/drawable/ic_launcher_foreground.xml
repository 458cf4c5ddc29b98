<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="324"
    android:viewportHeight="324">
    <group android:translateX="62" android:translateY="60">
        <path android:fillColor="#FFF4E2" android:fillAlpha="0.09" android:pathData="M16 102a84 84 0 1 0 168 0a84 84 0 1 0 -168 0Z" />
        <path android:fillColor="#D94A1A" android:pathData="M70 122L62 166H138L130 122Z" />
        <group android:translateX="4" android:translateY="7" android:scaleX="0.96" android:scaleY="0.96">
            <path android:fillColor="#F2622E" android:pathData="M50 80C42 56 43 32 51 18C70 22 86 38 92 54Z" />
            <path android:fillColor="#3A1D14" android:pathData="M51 18C47 25 45 33 44.5 42C52 34 60 29 69 26C63 22 57 19.3 51 18Z" />
            <path android:fillColor="#FFF4E2" android:pathData="M57 64C54 55 54 46 56 39C64 41 72 47 76 53Z" />
            <group android:translateX="200" android:scaleX="-1">
                <path android:fillColor="#F2622E" android:pathData="M50 80C42 56 43 32 51 18C70 22 86 38 92 54Z" />
                <path android:fillColor="#3A1D14" android:pathData="M51 18C47 25 45 33 44.5 42C52 34 60 29 69 26C63 22 57 19.3 51 18Z" />
                <path android:fillColor="#FFF4E2" android:pathData="M57 64C54 55 54 46 56 39C64 41 72 47 76 53Z" />
            </group>
            <path android:fillColor="#F2622E" android:pathData="M100 46C130 46 150 62 156 86C158 94 164 100 169 103C160 124 132 136 100 136C68 136 40 124 31 103C36 100 42 94 44 86C50 62 70 46 100 46Z" />
            <path android:fillColor="#FFF4E2" android:pathData="M31 103C52 96 80 98 100 114C120 98 148 96 169 103C160 124 132 136 100 136C68 136 40 124 31 103Z" />
            <path android:fillColor="#FFC2AB" android:pathData="M52 110a8 5 0 1 0 16 0a8 5 0 1 0 -16 0Z" />
            <path android:fillColor="#FFC2AB" android:pathData="M132 110a8 5 0 1 0 16 0a8 5 0 1 0 -16 0Z" />
            <path android:fillColor="#3A1D14" android:pathData="M70 89a6 7.5 0 1 0 12 0a6 7.5 0 1 0 -12 0Z" />
            <path android:fillColor="#3A1D14" android:pathData="M118 89a6 7.5 0 1 0 12 0a6 7.5 0 1 0 -12 0Z" />
            <path android:fillColor="#FFFFFF" android:pathData="M75.8 86a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0 -4.4 0Z" />
            <path android:fillColor="#FFFFFF" android:pathData="M123.8 86a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0 -4.4 0Z" />
            <path android:fillColor="#3A1D14" android:pathData="M93 109q7-4 14 0q0 6-7 8q-7-2-7-8Z" />
            <path android:strokeColor="#3A1D14" android:strokeLineCap="round" android:strokeWidth="2.2" android:pathData="M91 121q5 5 9-2q4 7 9 2" />
        </group>
        <path android:fillColor="#FFFFFF" android:pathData="M41 139Q76 134 100 151Q124 134 159 139V170H41Z" />
        <path android:fillColor="#3F9A80" android:pathData="M34 146Q72 142 100 159V236Q72 219 34 223Z" />
        <path android:fillColor="#5DB89B" android:pathData="M166 146Q128 142 100 159V236Q128 219 166 223Z" />
        <path android:fillColor="#F2622E" android:pathData="M24 169a11 12 0 1 0 22 0a11 12 0 1 0 -22 0Z" />
        <path android:fillColor="#F2622E" android:pathData="M154 169a11 12 0 1 0 22 0a11 12 0 1 0 -22 0Z" />
        <path android:fillColor="#FFF4E2" android:pathData="M118 188C116 173 128 163 143 163C144 178 134 189 118 188Z" />
        <path android:strokeColor="#5DB89B" android:strokeLineCap="round" android:strokeWidth="1.8" android:pathData="M119 187L134 172" />
    </group>
</vector>
