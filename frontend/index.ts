import './services/intl';
import 'expo-router/entry';
