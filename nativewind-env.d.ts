/// <reference types="react-native-css/types" />
