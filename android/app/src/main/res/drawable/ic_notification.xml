<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="-25" android:translateY="-2">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M51 18C68 21.5 81 34 88.5 47Q100 45 111.5 47C119 34 132 21.5 149 18C156 31 158 53 151.5 74C156 82 156 95 169 103C156 121 126 131 100 138C74 131 44 121 31 103C44 95 44 82 48.5 74C42 53 44 31 51 18ZM57 62C54 54 54 45 56 37C64 40 72 46 76 52ZM143 62C146 54 146 45 144 37C136 40 128 46 124 52ZM67.5 88a7.5 9 0 1 0 15 0a7.5 9 0 1 0 -15 0ZM117.5 88a7.5 9 0 1 0 15 0a7.5 9 0 1 0 -15 0ZM90 109Q100 104 110 109Q109 118 100 121Q91 118 90 109Z" />
    </group>
</vector>
