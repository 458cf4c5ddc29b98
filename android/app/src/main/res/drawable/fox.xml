<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="240dp"
    android:height="240dp"
    android:viewportWidth="200"
    android:viewportHeight="200">
    <path android:fillColor="#D94A1A" android:pathData="M126 184C166 192 198 164 188 112C160 116 138 140 126 162Z" />
    <path android:fillColor="#FFF4E2" android:pathData="M188 112C176 114 165 119 156 127L166 131L165 141L176 139L180 149L190 141C190.5 132 190 122 188 112Z" />
    <path android:fillColor="#F2622E" android:pathData="M72 124C60 144 56 168 62 184H138C144 168 140 144 128 124Z" />
    <path android:fillColor="#FFF4E2" android:pathData="M80 130C80 152 90 166 100 172C110 166 120 152 120 130Z" />
    <path android:fillColor="#3A1D14" android:pathData="M64.5 175h17a6.5 6.5 0 0 1 0 13h-17a6.5 6.5 0 0 1 0 -13Z" />
    <path android:fillColor="#3A1D14" android:pathData="M118.5 175h17a6.5 6.5 0 0 1 0 13h-17a6.5 6.5 0 0 1 0 -13Z" />
    <path android:fillColor="#F5B841" android:pathData="M66 124Q100 138 134 124L137 136Q100 152 63 136Z" />
    <path android:fillColor="#E2A02A" android:pathData="M68 130L44 140L50 152L72 139Z" />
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
    <path android:fillColor="#FFFFFF" android:pathData="M68 140Q86 137 100 147Q114 137 132 140V150H68Z" />
    <path android:fillColor="#2F7D68" android:pathData="M63 144Q84 142 100 151Q116 142 137 144V173Q116 172 100 181Q84 172 63 173Z" />
    <path android:fillColor="#3F9A80" android:pathData="M100 151Q116 142 137 144V173Q116 172 100 181Z" />
    <path android:fillColor="#3A1D14" android:pathData="M55.5 160a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0Z" />
    <path android:fillColor="#3A1D14" android:pathData="M129.5 160a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0Z" />
</vector>
