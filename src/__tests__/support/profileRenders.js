import { Profiler } from 'react';

afterEach(() => jest.restoreAllMocks());

/**
 * Wraps each instance of the component module[exportName] in a Profiler, and returns the Map that
 * counts their renders by getId(props). Pass a component that a list row always renders: a
 * Profiler around the row itself would also report the renders that the row's memo skips.
 */
export function profileRenders(module, exportName, getId) {
    const Component = module[exportName];
    const renderCounts = new Map();
    const countRender = id => renderCounts.set(id, (renderCounts.get(id) ?? 0) + 1);
    jest.spyOn(module, exportName).mockImplementation(props => (
        <Profiler id={getId(props)} onRender={countRender}>
            <Component {...props} />
        </Profiler>
    ));
    return renderCounts;
}
