import { CommonActions, useNavigation } from '@react-navigation/native';

/** Returns a function that drops every filter of the library, and keeps only `query` as its search. */
export function useResetFilters(): (query?: string) => void {
    const navigation = useNavigation();
    return (query) => navigation.dispatch(CommonActions.replaceParams({ query }));
}
