import 'expo-router/entry';
import './src/firstPage';
