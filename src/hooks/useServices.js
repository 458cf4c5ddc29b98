import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** Returns the services object that the entry point passed to App. */
const useServices = () => useContext(ServicesContext);

export default useServices;
