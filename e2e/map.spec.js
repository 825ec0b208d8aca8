const { expect, test } = require('./support/fixtures');

const PIN_NAME = /, from ₩/;

async function openMap(app, account, controls) {
    await app.launch(account, controls);
    await app.pressControl('Map', 'tab');
}

test('acceptance 6: with location denied, the map centres on the profile region and shows pins', async ({
    app,
    accounts,
}) => {
    const seeker = await accounts.createUser({ location: { lat: 35.16, lng: 129.16 } });
    const region = (await seeker.callApi('GET', '/regions'))[seeker.user.region];

    await openMap(app, seeker, { locationPermission: 'denied' });

    await expect(app.getControl(PIN_NAME).first()).toBeVisible();
    await expect(app.page.getByTestId('map')).toHaveAttribute(
        'data-centre',
        `${region.lat},${region.lng}`,
    );
});

test('with location consent, the map centres on the device', async ({ app, accounts }) => {
    await openMap(app, await accounts.createUser({ location: { lat: 37.5, lng: 127 } }));

    await expect(app.page.getByTestId('map')).toHaveAttribute('data-centre', /^37\.557,126\.92/);
});

test('agreeing to the use of the location centres the map on the device', async ({
    app,
    accounts,
}) => {
    await openMap(app, await accounts.createUser());

    await app.pressControl('Use my location');
    await app.pressControl('Agree and use my location');

    await expect(app.page.getByTestId('map')).toHaveAttribute('data-centre', /^37\.557,126\.92/);
});

test('an open map sends no position after consent is withdrawn', async ({ app, accounts }) => {
    const seeker = await accounts.createUser({ location: { lat: 37.5, lng: 127 } });
    const region = (await seeker.callApi('GET', '/regions'))[seeker.user.region];
    await openMap(app, seeker);
    await app.expectText(app.t('career:map.fromDevice'));
    await app.pressControl('Settings');
    const sentLatitudes = [];
    app.page.on('request', request =>
        sentLatitudes.push(...new URL(request.url()).searchParams.getAll('lat')),
    );

    const withdrawal = app.page.waitForResponse('**/users/me/location');
    await app.pressControl('Use my location', 'switch');
    await withdrawal;
    await app.goBack();

    await app.expectText('From the centre of Mapo-gu');
    expect(sentLatitudes.filter(latitude => Number(latitude) !== region.lat)).toEqual([]);
});

test('a pin shows a card that opens the posting', async ({ app, accounts }) => {
    await openMap(app, await accounts.createUser());

    await app.getControl(PIN_NAME).first().dispatchEvent('click');
    await app.pressControl(/% match/);

    await app.expectText('About the role');
});

test('offline, the map shows the last cached postings under a banner', async ({
    app,
    accounts,
}) => {
    await openMap(app, await accounts.createUser());
    await app.pressControl('5 km', 'radio');
    await app.expectText(/postings within 5 km/);

    await app.setControls({ network: 'offline' });
    await app.pressControl('10 km', 'radio');

    await app.expectText("You're offline.");
    await expect(app.getControl(/postings here/).first()).toBeVisible();
});
